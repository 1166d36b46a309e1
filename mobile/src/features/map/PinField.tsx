import { CHECK_IN_RADIUS_M, CHECK_IN_WORST_ACCURACY_M } from '@fleet/domain/check-in';
import type { Point } from '@fleet/domain/geo';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, FieldFrame, Inline, Notice, TypingBox, Words } from '../../components';
import type { MapMark, MapRing } from '../../components/map/map-model';
import { promptForLocation } from '../../services/location-access';
import { takeFreshReading } from '../../services/readings';
import { FleetMap } from './FleetMap';
import { pinText, usePinEntry } from './use-pin-entry';

interface PinFieldProps {
  value: Point | null;
  onChange: (pin: Point | null) => void;
  error?: string;
  /** Where the empty map looks. It never becomes the pin. */
  near?: Point | null;
}

export function PinField({ value, onChange, error, near }: PinFieldProps): ReactElement {
  const { t } = useTranslation();
  const entry = usePinEntry(value, onChange);
  const [typing, setTyping] = useState(false);
  const [locating, setLocating] = useState(false);
  const [doubt, setDoubt] = useState<{ about: string; message: string } | null>(null);

  const locate = async (): Promise<void> => {
    setLocating(true);
    const reading = await promptForLocation().then(takeFreshReading, () => null);
    setLocating(false);
    if (!reading) return setDoubt({ about: pinText(value), message: t('map.pin.noPosition') });
    entry.place(reading);
    const message = t('map.pin.rough', { metres: Math.round(reading.accuracyM) });
    setDoubt(reading.accuracyM > CHECK_IN_WORST_ACCURACY_M ? { about: pinText(reading), message } : null);
  };

  const { marks, rings } = useMemo((): { marks: MapMark[]; rings: MapRing[] } => {
    if (!value) return { marks: [], rings: [] };
    const label = t('map.pin.marker', { coordinates: pinText(value) });
    return {
      marks: [{ id: 'pin', at: value, shape: 'pin', tone: 'violet', label }],
      rings: [{ id: 'reach', centre: value, radiusM: CHECK_IN_RADIUS_M, tone: 'violet' }],
    };
  }, [value, t]);

  // Half-typed text is not a mistake yet.
  const unfinished = typing && !error && (entry.problem === 'unreadable' || entry.problem === 'ambiguous');
  const problem = entry.problem && !unfinished ? t(`map.pin.${entry.problem}`) : error;
  return (
    <Column gap="tight">
      <Words kind="label">{t('map.pin.label')}</Words>
      <FleetMap
        label={t('map.pin.map')}
        height={260}
        marks={marks}
        rings={rings}
        fitKey={entry.fitKey}
        fitTo={!value && near ? [near] : undefined}
        onTap={entry.tap}
      />
      <FieldFrame label={t('map.pin.coordinates')} hint={t('map.pin.hint')} error={problem}>
        <TypingBox
          label={t('map.pin.coordinates')}
          icon="location-outline"
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          invalid={Boolean(problem)}
          value={entry.text}
          onChangeText={entry.type}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
        />
      </FieldFrame>
      <Inline>
        <Button
          small
          kind="tinted"
          icon="locate-outline"
          label={t('map.pin.useMine')}
          busy={locating}
          onPress={() => void locate()}
        />
      </Inline>
      <Notice tone="amber" message={doubt?.about === pinText(value) ? doubt.message : null} />
    </Column>
  );
}
