import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '../../components';
import { warnBeforeClosing } from '../../services/browser-tab';
import { holdWork } from '../../store/work-in-hand';

/** Asks before unsaved work is left. Call the returned function once it is saved, before navigating. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);

  useEffect(() => {
    if (!unsaved) return undefined;
    saved.current = false;
    return warnBeforeClosing();
  }, [unsaved]);

  useEffect(() => (unsaved ? holdWork() : undefined), [unsaved]);

  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (saved.current) return leave();
    void ask({
      title: t('common.leave.title'),
      message: t('common.leave.body'),
      yes: t('common.leave.discard'),
      no: t('common.leave.stay'),
      alarm: true,
    }).then((discard) => discard && leave());
  });

  return () => {
    saved.current = true;
  };
}
