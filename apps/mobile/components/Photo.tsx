import { getVehiclePhoto, type PhotoSize } from '@intercity/core/contract/identity/photos';
import type { ImageContentFit } from 'expo-image';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { absoluteUrl } from '@/lib/api/client';
import { pathOf } from '@/lib/api/transport';
import { Icon } from './Icon';
import { Image } from './Image';
import { colors } from './tokens';

interface Props {
  /** Left out, the frame shows only its icon. */
  id?: string;
  size?: PhotoSize;
  /** Left out where the text beside it says all. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Gives the frame its size. */
  style?: StyleProp<ViewStyle>;
}

function sourceOf(id: string, size: PhotoSize): { uri: string } {
  return { uri: absoluteUrl(pathOf(getVehiclePhoto, { params: { id }, query: { size } })) };
}

/** A vehicle's photo. While a large one loads, the small one, which a list has usually cached, stands in. */
export function Photo({ id, size = 'small', label = '', contentFit = 'cover', style }: Props): ReactNode {
  const fillsFrame = contentFit === 'cover';
  return (
    <View style={[styles.frame, fillsFrame && styles.tinted, style]}>
      {fillsFrame && <Icon of={CarFront} color="border" size={32} />}
      {id !== undefined && (
        <Image
          source={sourceOf(id, size)}
          placeholder={size === 'large' ? sourceOf(id, 'small') : undefined}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          recyclingKey={id}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tinted: { backgroundColor: colors.divider },
});
