import { lazy, Suspense, type ComponentType, type FunctionComponent } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type * as parts from './parts';

/**
 * Metro puts whatever two roles' chunks share into the first screen's script, so every role reaches the notices through
 * this one `import()`. If it cannot be fetched, the screen around them still works.
 */
function loadedLater<Props extends object>(
  pick: (loaded: typeof parts) => ComponentType<Props>,
): FunctionComponent<Props> {
  const Part = lazy(async () => ({ default: pick(await import('./parts')) }));
  return function LaterPart(props) {
    return (
      <ErrorBoundary fallback={null}>
        <Suspense>
          <Part {...props} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}

export const NoticeWatch = loadedLater((loaded) => loaded.NoticeWatch);
export const NotificationSettings = loadedLater((loaded) => loaded.NotificationSettings);
export const PopUpPermissionNote = loadedLater((loaded) => loaded.PopUpPermissionNote);
