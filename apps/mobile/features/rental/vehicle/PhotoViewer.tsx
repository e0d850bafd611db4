import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { Animated, Modal, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Direction } from '@/components/Direction';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { colors, space } from '@/components/tokens';
import { useT } from '@/lib/i18n/language';
import { createZoom } from './zoom';

interface Props {
  title: string;
  photos: string[];
  first: number;
  onClose: () => void;
}

/** The photos on the whole screen. Every gesture also has a button. */
export function PhotoViewer({ title, photos, first, onClose }: Props): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const move = (step: number): void => setIndex((shown) => (shown + step + photos.length) % photos.length);
  const [zoom] = useState(() => createZoom(move));
  const turn = (step: number): void => {
    zoom.reset();
    move(step);
  };
  const caption = t('rental.vehicle.photo', { number: index + 1, total: photos.length });
  const isAlone = photos.length === 1;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Direction style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Inline style={styles.bar}>
          <Stack gap="none" grow>
            <Text variant="control" color="surface">
              {title}
            </Text>
            <Text aria-live="polite" variant="label" color="mutedOnInk">
              {caption}
            </Text>
          </Stack>
          <IconButton icon={X} variant="onInk" label={t('common.close')} onPress={onClose} />
        </Inline>
        <Direction value="ltr" style={styles.fill}>
          {/* A modal is outside the app's own root view. */}
          <GestureHandlerRootView style={styles.fill}>
            <GestureDetector gesture={zoom.gesture}>
              <View
                collapsable={false}
                style={styles.stage}
                onLayout={({ nativeEvent }) => zoom.setFrame(nativeEvent.layout)}
              >
                <Animated.View style={[styles.fill, styles.picture, { transform: zoom.transform }]}>
                  <Photo id={photos[index]} size="large" contentFit="contain" label={caption} style={styles.fill} />
                </Animated.View>
              </View>
            </GestureDetector>
          </GestureHandlerRootView>
          <Inline justify="center" gap="lg" style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              variant="onInk"
              label={t('rental.vehicle.previousPhoto')}
              disabled={isAlone}
              onPress={() => turn(-1)}
            />
            <IconButton icon={ZoomOut} variant="onInk" label={t('rental.vehicle.zoomOut')} onPress={zoom.reset} />
            <IconButton icon={ZoomIn} variant="onInk" label={t('rental.vehicle.zoomIn')} onPress={zoom.zoomIn} />
            <IconButton
              icon={ChevronRight}
              variant="onInk"
              label={t('rental.vehicle.nextPhoto')}
              disabled={isAlone}
              onPress={() => turn(1)}
            />
          </Inline>
        </Direction>
      </Direction>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.ink },
  bar: { paddingHorizontal: space.xl, paddingVertical: space.lg },
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  picture: { pointerEvents: 'none' },
});
