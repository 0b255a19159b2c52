import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/lib/theme';
import { ErrorState } from './ErrorState';

interface State {
  failed: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <Fallback onRetry={() => this.setState({ failed: false })} />;
  }
}

function Fallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ErrorState
        title="Something went wrong"
        message="Tillthen could not show this screen. Your memories and drafts are safe."
        onRetry={onRetry}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
