import type { WalletId, WalletOffer } from '@intercity/core/contract/sales/payments';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useT } from '@/lib/i18n/language';

export function WalletChoice({
  offers,
  value,
  onChange,
}: {
  offers: WalletOffer[];
  value: WalletId;
  onChange: (wallet: WalletId) => void;
}): ReactNode {
  const t = useT();
  return (
    <Inline wrap role="radiogroup" aria-label={t('checkout.payWith')}>
      {offers.map(({ id }) => {
        const isChosen = id === value;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(id)}
            style={[styles.tile, isChosen && styles.chosen]}
          >
            <Text variant="strong" color={isChosen ? 'surface' : 'ink'} grow>
              {t(`checkout.wallet.${id}`)}
            </Text>
            <Icon of={isChosen ? CircleCheck : Circle} color={isChosen ? 'accent' : 'border'} />
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    flexBasis: '40%',
    flexGrow: 1,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.ink, borderColor: colors.ink },
});
