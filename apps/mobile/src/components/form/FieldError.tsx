import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { layout } from '../../theme/layout.ts';
import { Icon } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { FieldErrorContext } from './FieldErrorContext.ts';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const errorViews = use(FieldErrorContext);
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  useAnnouncement(message);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, message]);

  if (!message) return null;
  return (
    <View ref={viewRef} accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} color="error" size={15} />
      <Text variant="label" color="error" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ error: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
