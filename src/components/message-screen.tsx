import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from './empty-state';
import { Icon, type IconName } from './icon';

const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

type MessageScreenProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** Covers the whole app with a message and its buttons. It needs no store and no navigator. */
export function MessageScreen({ icon, ...emptyStateProps }: MessageScreenProps) {
  return (
    <View style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={SCROLL_CONTENT_STYLE}>
        <EmptyState
          illustration={<Icon name={icon} size={48} color="accentText" />}
          {...emptyStateProps}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    ...StyleSheet.absoluteFillObject,
    paddingTop: runtime.insets.top,
    paddingBottom: runtime.insets.bottom,
    paddingHorizontal: theme.sizes.screenMargin,
    backgroundColor: theme.colors.background,
  },
}));
