import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { i18n } from '../../i18n';
import { paletteStyles, space } from '../../theme';
import { PaletteProvider } from '../../theme/PaletteProvider';
import { ErrorState } from '../ErrorState';

interface CrashState {
  crashed: boolean;
}

/** Stands outside every provider, so its page relies on none of them. */
export class CrashBoundary extends Component<
  { children: ReactNode },
  CrashState
> {
  state: CrashState = { crashed: false };

  static getDerivedStateFromError(): CrashState {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <PaletteProvider appearance="system">
        <CrashPage onRetry={() => this.setState({ crashed: false })} />
      </PaletteProvider>
    );
  }
}

function CrashPage({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <ErrorState
        title={i18n.t('common.crash.title')}
        text={i18n.t('common.crash.text')}
        onRetry={onRetry}
      />
    </ScrollView>
  );
}

const useStyles = paletteStyles(palette => ({
  page: { backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
}));
