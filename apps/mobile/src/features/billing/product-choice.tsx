import type { Product } from '@multisport/shared/tiers';
import type { ReactNode } from 'react';
import { Column, Icon, Tag, Tappable, Text } from '@/components/ui';
import { billingText as t } from '@/i18n/en/billing';
import { radii, space, themedStyles } from '@/theme';

const useStyles = themedStyles((palette) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent },
}));

interface ProductChoiceProps {
  products: readonly Product[];
  chosen: Product['period'];
  onChoose: (period: Product['period']) => void;
}

export function ProductChoice({ products, chosen, onChoose }: ProductChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('period')}>
      {products.map(({ id, period, price, currency, savingPct }) => (
        <Tappable
          key={id}
          role="radio"
          aria-checked={period === chosen}
          onPress={() => onChoose(period)}
          style={[styles.option, period === chosen && styles.chosen]}
        >
          <Icon
            name={period === chosen ? 'radiobox-marked' : 'radiobox-blank'}
            tone={period === chosen ? 'accent' : 'faintInk'}
          />
          <Column gap="none" grow>
            <Text kind="strong">{t(period)}</Text>
            <Text kind="caption">
              {t(`${period}Price`, {
                price: price.toLocaleString(undefined, { style: 'currency', currency }),
              })}
            </Text>
          </Column>
          {savingPct > 0 && <Tag tone="accent" label={t('saving', { percent: savingPct })} />}
        </Tappable>
      ))}
    </Column>
  );
}
