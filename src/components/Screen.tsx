import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  RefreshControl,
  type ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { contentColumn, sizes, spacing } from '../theme/layout';
import { DefaultHeaderActionContext } from './DefaultHeaderActionContext';
import { FormScrollView } from './FormScrollView';
import { Header } from './Header';
import { KeyboardAwareView } from './KeyboardAwareView';

interface ScreenProps {
  /** Adds the header, with a back arrow on a stack screen. */
  title?: string;
  headerAction?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `false` for a screen that holds its own list: no scroll view and no padding. */
  isScrollable?: boolean;
  backgroundColor?: 'background' | 'surface';
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
  isRefreshing?: boolean;
  onRefresh?: () => void;
  children: ReactNode;
}

export function Screen({
  title,
  headerAction,
  footer,
  isScrollable = true,
  backgroundColor = 'background',
  contentStyle,
  scrollViewRef,
  isRefreshing = false,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  // Undefined on the start-up screens, which render outside the navigator.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const defaultHeaderAction = useContext(DefaultHeaderActionContext);
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTabScreen ? 0 : insets.bottom;
  const isFirstRoute = navigation?.getState().routes[0]?.key === route?.key;
  const onBack = isTabScreen || isFirstRoute ? undefined : navigation?.goBack;

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms use padding.
    <KeyboardAwareView
      bottomInset={bottomInset}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {title !== undefined && (
        <Header
          title={title}
          onBack={onBack}
          action={headerAction ?? defaultHeaderAction}
        />
      )}
      <View
        style={[
          styles.body,
          { backgroundColor: colors[backgroundColor] },
          !footer && { paddingBottom: bottomInset },
        ]}
      >
        {isScrollable ? (
          <FormScrollView
            ref={scrollViewRef}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={onRefresh}
                  colors={[colors.accent]}
                  tintColor={colors.accent}
                />
              )
            }
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fixedContent, contentStyle]}>{children}</View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAwareView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { flex: 1 },
  scrollContent: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.lg,
    padding: sizes.gutter,
  },
  fixedContent: { ...contentColumn, flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
});
