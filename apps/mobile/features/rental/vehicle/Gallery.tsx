import Expand from 'lucide-react-native/icons/expand';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Direction } from '@/components/Direction';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

// Loaded at the first tap, with the gesture library that only it needs.
const PhotoViewer = lazy(() => import('./PhotoViewer').then((module) => ({ default: module.PhotoViewer })));

const ASPECT = 3 / 2;

/** Photos to swipe through; a tap opens one to zoom. Never mirrored, since platforms disagree on a mirrored scroll's offsets. */
export function Gallery({ title, photos }: { title: string; photos: string[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const [opened, setOpened] = useState<number | null>(null);
  if (photos.length === 0) return <Photo style={styles.frame} />;
  return (
    <Direction value="ltr">
      <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / Math.max(width, 1)))}
        >
          {photos.map((id, index) => (
            <Touchable
              key={id}
              aria-label={t('rental.vehicle.photo', { number: index + 1, total: photos.length })}
              onPress={() => setOpened(index)}
            >
              {/* Only the photo in view is fetched large. */}
              <Photo
                id={index <= shown + 1 ? id : undefined}
                size={index <= shown ? 'large' : 'small'}
                style={{ width, height: width / ASPECT }}
              />
            </Touchable>
          ))}
        </ScrollView>
        <Inline aria-hidden style={styles.counter}>
          <Text variant="caption" weight="semibold" color="surface">
            {format.code(`${shown + 1} / ${photos.length}`)}
          </Text>
          <Icon of={Expand} color="surface" size={13} />
        </Inline>
      </View>
      {opened !== null && (
        <Suspense>
          <PhotoViewer title={title} photos={photos} first={opened} onClose={() => setOpened(null)} />
        </Suspense>
      )}
    </Direction>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: ASPECT, borderRadius: radius.hero, overflow: 'hidden', backgroundColor: colors.divider },
  counter: {
    position: 'absolute',
    bottom: space.md,
    end: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
});
