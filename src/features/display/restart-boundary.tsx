import { Component, type ReactNode } from 'react';

import { TvEmptyState } from '@/components/tv/tv-empty-state';
import { TvScreen } from '@/components/tv/tv-screen';
import { useLocale } from '@/i18n';

const RESTART_DELAY_MS = 5_000;

function RestartNotice() {
  const { t } = useLocale();
  return (
    <TvScreen>
      <TvEmptyState icon="refresh-outline" title={t('display.restart.title')} message={t('display.restart.message')} />
    </TvScreen>
  );
}

/** Catches a render error and mounts `children` again after a delay, because nobody attends a display. */
export class RestartBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };
  private restartTimer: ReturnType<typeof setTimeout> | undefined;

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    clearTimeout(this.restartTimer);
    this.restartTimer = setTimeout(() => this.setState({ hasError: false }), RESTART_DELAY_MS);
  }

  override componentWillUnmount(): void {
    clearTimeout(this.restartTimer);
  }

  override render() {
    return this.state.hasError ? <RestartNotice /> : this.props.children;
  }
}
