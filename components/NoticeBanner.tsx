import { useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { TextButton } from '@/components/ui/TextButton';
import { sizes, spacing } from '@/constants/theme';
import { useDependencies } from '@/lib/dependencies';
import type { Notice, NoticeAction, NoticeDestination } from '@/lib/notices/notice';
import { dismissNotice } from '@/lib/stores/dismissedNoticeStore';
import { patchSettings } from '@/lib/stores/settingsStore';

const ICON_BY_TOPIC: Record<Notice['topic'], IconName> = {
  sensors: 'warning-outline',
  calibration: 'infinite',
  offline: 'cloud-offline-outline',
  radar: 'radio-outline',
  clock: 'time-outline',
  location: 'location-outline',
  camera: 'videocam-off-outline',
};

export function NoticeBanner({ notice }: { notice: Notice }): ReactNode {
  const router = useRouter();
  const { permissions } = useDependencies();
  const { topic, message, detail, action, isDismissible } = notice;
  const announcement = [notice.announcement ?? message, detail].filter(Boolean).join('\n');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  const openByDestination: Record<NoticeDestination, () => void> = {
    map: () => router.navigate('/map'),
    overlays: () => router.navigate('/overlays'),
    appSettings: permissions.openAppSettings,
    locationSettings: permissions.openLocationSettings,
  };

  function performAction(noticeAction: NoticeAction): void {
    if ('changes' in noticeAction) patchSettings(noticeAction.changes);
    else openByDestination[noticeAction.destination]();
  }

  return (
    <Panel style={styles.banner}>
      <Icon name={ICON_BY_TOPIC[topic]} color="warning" />
      <View style={styles.message}>
        <AppText variant="caption" role="alert">
          {message}
        </AppText>
        {detail && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </View>
      {action && <TextButton label={action.label} onPress={() => performAction(action)} />}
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
