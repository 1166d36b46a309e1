import { SECOND, type Instant } from '@fleet/domain/time';
import { useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Inline, Tap, Words } from '../../components';
import { columnOf } from '../../components/page-frame';
import { useCrew } from '../../store/crew';
import { isTurnedDown, isUnsent, type ItemProgress } from '../../store/queue-items';
import { gaps, useLook } from '../../theme';
import { useStack, type CrewRoutes } from '../routes';

/** With a signal an item is gone sooner than this, and the page need not jump for it. */
const USUAL_UPLOAD_MS = 1.5 * SECOND;

/** The list says it all, and the pad must not move under a finger. */
const WITHOUT_BANNER = ['Queue', 'Signature'];

function useIsOverdue(since: Instant | undefined): boolean {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (since === undefined) return undefined;
    const timer = setTimeout(() => setNow(Infinity), USUAL_UPLOAD_MS);
    return () => {
      clearTimeout(timer);
      setNow(Date.now());
    };
  }, [since]);
  return since !== undefined && now - since >= USUAL_UPLOAD_MS;
}

export function QueueBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { tones } = useLook();
  const stack = useStack<CrewRoutes>();
  const route = useRoute();
  const { items, waitingCount, waitingPositions, upload, storageFailing } = useCrew();
  const stalled = useIsOverdue(items.find(isUnsent)?.at) || upload === 'failing';
  const countOf = (progress: ItemProgress): number => items.filter((item) => item.progress === progress).length;
  const [rejected, held] = [items.filter(isTurnedDown).length, countOf('held')];

  const [headline, ...rest] = [
    storageFailing && t('queue.storageFailing'),
    rejected > 0 && t('queue.rejected', { count: rejected }),
    stalled && waitingCount > 0 && t('queue.waiting', { count: waitingCount }),
    countOf('blocked') > 0 && t('queue.blocked'),
    held > 0 && t('queue.held', { count: held }),
    waitingPositions > (stalled ? 0 : 2) && t('queue.positions', { count: waitingPositions }),
  ].filter((line) => line !== false);
  if (headline === undefined || WITHOUT_BANNER.includes(route.name)) return null;

  const tone = storageFailing || rejected > 0 ? 'red' : stalled ? 'amber' : 'violet';
  return (
    <Tap
      aria-live="polite"
      onPress={() => stack.navigate('Queue')}
      style={{ backgroundColor: tones[tone].wash, justifyContent: 'center' }}
    >
      <Inline style={[columnOf('usual'), { paddingVertical: gaps.tight }]}>
        <Icon name={tone === 'red' ? 'alert-circle' : 'cloud-upload-outline'} tone={tone} />
        <Column grow style={{ gap: 0 }}>
          <Words kind="strong" tone={tone}>
            {headline}
          </Words>
          {rest.map((line) => (
            <Words key={line} kind="note">
              {line}
            </Words>
          ))}
        </Column>
        <Icon name="chevron-forward" size={18} tone={tone} />
      </Inline>
    </Tap>
  );
}
