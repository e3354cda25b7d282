import { useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { TextButton } from '@/components/ui/TextButton';
import { sizes, spacing } from '@/constants/theme';
import { useDependencies } from '@/lib/dependencies';
import type { Notice, NoticeDestination } from '@/lib/notices/notice';
import { dismissNotice } from '@/lib/stores/dismissedNoticeStore';

const ICON_BY_TOPIC: Record<Notice['topic'], IconName> = {
  sensors: 'warning-outline',
  calibration: 'infinite',
  offline: 'cloud-offline-outline',
  radar: 'radio-outline',
  location: 'location-outline',
  camera: 'videocam-off-outline',
};

export function NoticeBanner({ notice }: { notice: Notice }): ReactNode {
  const router = useRouter();
  const { permissions } = useDependencies();
  const { topic, message, action, isDismissible } = notice;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  const openByDestination: Record<NoticeDestination, () => void> = {
    map: () => router.navigate('/map'),
    overlays: () => router.navigate('/overlays'),
    appSettings: permissions.openAppSettings,
    locationSettings: permissions.openLocationSettings,
  };

  return (
    <Panel style={styles.banner}>
      <Icon name={ICON_BY_TOPIC[topic]} color="warning" />
      <AppText variant="caption" role="alert" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton label={action.label} onPress={openByDestination[action.destination]} />}
      {isDismissible && (
        <IconButton
          icon="close"
          color="muted"
          accessibilityLabel="Dismiss"
          onPress={() => dismissNotice(message)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  message: { flex: 1, padding: spacing.sm },
});
