import { getVehiclePhoto } from '@intercity/core/contract/identity/photos';
import { companyName, monogram, type Named } from '@intercity/core/rules/identity/company-names';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { absoluteUrl } from '@/lib/api/client';
import { pathOf } from '@/lib/api/transport';
import { useLanguage } from '@/lib/i18n/language';
import { Text } from './Text';
import { colors, tones } from './tokens';

const TINTS = ['info', 'success', 'warning', 'progress', 'neutral'] as const;

interface Props {
  of: Named & { id: string; logo?: string | null };
  size?: number;
}

/** A company's logo, or its monogram while there is none to show. Its name must stand beside it, for screen readers. */
export function Logo({ of: company, size = 40 }: Props): ReactNode {
  const language = useLanguage();
  const [loaded, setLoaded] = useState<string | null>(null);
  const { id, logo } = company;
  const tone = TINTS[parseInt(id.slice(0, 4), 16) % TINTS.length] ?? 'neutral';
  const frame = { width: size, height: size, borderRadius: size * 0.28, backgroundColor: tones[tone].background };
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <Text tone={tone} weight="bold" allowFontScaling={false} style={{ fontSize: size * 0.4, lineHeight: size }}>
        {monogram(companyName(company, language))}
      </Text>
      {logo && (
        // React Native's own image, so that search results do not download the photo library.
        <Image
          source={{ uri: absoluteUrl(pathOf(getVehiclePhoto, { params: { id: logo }, query: { size: 'small' } })) }}
          resizeMode="contain"
          onLoad={() => setLoaded(logo)}
          style={[StyleSheet.absoluteFill, loaded === logo && styles.covering]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  covering: { backgroundColor: colors.surface },
});
