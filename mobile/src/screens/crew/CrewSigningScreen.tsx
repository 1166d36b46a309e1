import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button, Column, Fact, Inline, Notice, Page, TextField, Words } from '../../components';
import { useCrewStop } from '../../features/crew-trips/use-schedule';
import type { CrewProps } from '../../features/routes';
import { SignaturePaper } from '../../features/signature/SignaturePaper';
import { useHoldReason } from '../../features/signature/use-hold-reason';
import { useSigning } from '../../features/signature/use-signing';
import { useSay } from '../../locales';

/** It stays open whatever becomes of the stop meanwhile, since a signature is never thrown away. */
export default function CrewSigningScreen({ route, navigation }: CrewProps<'Signature'>): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const paper = useRef<View>(null);
  const stop = useCrewStop(route.params);
  const held = useHoldReason(route.params);
  const signing = useSigning(route.params, paper, () => navigation.popTo('Stop', route.params));
  const { form, lines, accepted } = signing;
  const blank = form.formState.errors.pointCount?.message;
  // A stroke from the left edge must not swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  // The gesture root stands outside the page's scroll view, or on Android a stroke would scroll the page.
  return (
    <GestureHandlerRootView>
      <Page
        title={t('crew.signature.title')}
        width="narrow"
        problem={signing.problem}
        footer={<Button icon="checkmark" label={t('crew.signature.confirm')} busy={form.busy} onPress={form.submit} />}
      >
        <Column gap="hair">
          <Words kind="headline" numberOfLines={2}>
            {stop?.customerName}
          </Words>
          <Fact icon="cube-outline" value={stop?.itemsNote} />
        </Column>
        {held && !form.busy && (
          <Notice tone="amber" message={t('crew.signature.forReview', { why: say({ key: `held.${held}` }) })} />
        )}
        <SignaturePaper
          ref={paper}
          lines={lines}
          state={accepted ? 'accepted' : blank ? 'faulty' : 'open'}
          onLine={signing.addLine}
        />
        {blank && (
          <Words kind="label" tone="red" role="alert" aria-live="polite">
            {blank}
          </Words>
        )}
        <Inline gap="snug">
          <Button grow small kind="outline" icon="trash-outline" label={t('common.clear')} onPress={signing.clear} />
          <Button
            grow
            small
            kind="tinted"
            icon="checkmark"
            label={t('crew.signature.accept')}
            disabled={accepted}
            onPress={() => void signing.accept()}
          />
        </Inline>
        <TextField
          form={form}
          name="receiverName"
          label={t('crew.signature.receiver')}
          icon="person-outline"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Page>
    </GestureHandlerRootView>
  );
}
