import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  Card,
  Icon,
  PressableBox,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components';
import type {ProductCatalog} from '../../hooks/entitlement/useProducts';
import {formatMonthlyPrice} from '../../model/entitlement/monthlyPrice';
import {type Plan, PLANS, type Product} from '../../model/entitlement/plan';
import {useIsLargeText, useIsNarrowLayout} from '../../theme';

interface PlanPickerProps {
  catalog: ProductCatalog;
  selectedPlan: Plan | undefined;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

interface PlanCardProps {
  product: Product;
  isSelected: boolean;
}

/** A longer price, such as "Rp 329.000,00", would wrap in the middle of its number. */
const MAX_HALF_WIDTH_PRICE_LENGTH = {regular: 9, narrow: 7};

export function PlanPicker({
  catalog,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactNode {
  const {t} = useTranslation();
  const maxPriceLength =
    MAX_HALF_WIDTH_PRICE_LENGTH[useIsNarrowLayout() ? 'narrow' : 'regular'];
  const isStacked =
    useIsLargeText() ||
    catalog.products.some(
      ({displayPrice}) => displayPrice.length > maxPriceLength,
    );
  const flexDirection = isStacked ? 'column' : 'row';
  const cardFlex = isStacked ? undefined : 1;
  if (catalog.isLoading) {
    return (
      <Skeleton>
        <Box flexDirection={flexDirection} gap="md">
          {PLANS.map(plan => (
            <Card key={plan} flex={cardFlex} gap="sm">
              <SkeletonBlock width="40%" />
              <SkeletonBlock width="60%" height={18} />
              <SkeletonBlock width="80%" />
            </Card>
          ))}
        </Box>
      </Skeleton>
    );
  }
  if (catalog.products.length === 0) {
    return null;
  }
  return (
    <Box
      role="radiogroup"
      aria-label={t('subscription.planPicker')}
      flexDirection={flexDirection}
      gap="md">
      {catalog.products.map(product => (
        <PressableBox
          key={product.plan}
          role="radio"
          aria-checked={product.plan === selectedPlan}
          disabled={isDisabled}
          onPress={() => onSelect(product.plan)}
          flex={cardFlex}>
          <PlanCard
            product={product}
            isSelected={product.plan === selectedPlan}
          />
        </PressableBox>
      ))}
    </Box>
  );
}

function PlanCard({product, isSelected}: PlanCardProps): ReactNode {
  const {t} = useTranslation();
  const {plan, displayPrice} = product;
  const monthlyPrice = plan === 'yearly' ? formatMonthlyPrice(product) : null;
  return (
    <Card
      flexGrow={1}
      paddingVertical="md"
      borderWidth={2}
      borderColor={isSelected ? 'primary' : 'border'}
      backgroundColor={isSelected ? 'surfaceTint' : 'surface'}>
      <Row justifyContent="space-between" gap="sm">
        <Text variant="small" color="textMuted">
          {t(`subscription.plans.${plan}.name`)}
        </Text>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'primary' : 'outline'}
          size={18}
        />
      </Row>
      <Text variant="subtitle">{displayPrice}</Text>
      <Text variant="caption" color="textMuted">
        {monthlyPrice === null
          ? t(`subscription.plans.${plan}.billing`)
          : t('subscription.monthlyPrice', {price: monthlyPrice})}
      </Text>
    </Card>
  );
}
