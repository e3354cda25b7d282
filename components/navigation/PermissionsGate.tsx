import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIdentity } from '@/components/AppIdentity';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { useDependencies } from '@/lib/dependencies';
import { completePermissionsGate } from '@/lib/stores/permissionActions';

export function PermissionsGate(): ReactNode {
  const { permissions } = useDependencies();
  const request = useMutation({ mutationFn: () => completePermissionsGate(permissions), throwOnError: true });

  return (
    <ScrollScreen isStandalone>
      <AppIdentity caption="Point your camera at the sky to see where the rain is, and how far away." />
      <Section>
        <Row
          icon="camera-outline"
          label="Camera"
          description="Shows the sky behind the rain. Nothing is recorded."
        />
        <Row
          icon="location-outline"
          label="Location"
          description="Finds your nearest radar and measures the distance to rain. It stays on this device."
        />
      </Section>
      <View style={styles.actions}>
        <Button label="Continue" disabled={request.isPending} onPress={request.mutate} />
        <AppText variant="caption" color="muted" isCentred>
          You can say no to either, and Rainward still works.
        </AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
});
