import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { useAnnounce } from '../../components/useAnnounce';
import { useDevice } from '../../hooks/useDevice';
import { useIsPlusActive } from '../../hooks/useIsPlusActive';
import type { ScreenProps } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { PaywallArtwork } from './PaywallArtwork';
import { PaywallBackdrop } from './PaywallBackdrop';
import { PlusFeatures } from './PlusFeatures';
import { PurchaseControls } from './PurchaseControls';

/** On a shorter screen the artwork would push the features out of view. */
const MIN_HEIGHT_FOR_ARTWORK = 700;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['plus', 'common']);
  const { billing } = useDevice();
  const isPlusActive = useIsPlusActive();
  const hasRoomForArtwork = useWindowDimensions().height >= MIN_HEIGHT_FOR_ARTWORK;
  const canPurchase = billing.isAvailable && !isPlusActive;
  useAnnounce(isPlusActive ? t('welcome.title') : undefined);

  return (
    <ScrollScreen
      onClose={navigation.goBack}
      backdrop={<PaywallBackdrop />}
      contentStyle={styles.content}
      footer={
        canPurchase ? (
          <PurchaseControls />
        ) : (
          <Button label={t('common:done')} onPress={navigation.goBack} />
        )
      }
    >
      {hasRoomForArtwork && <PaywallArtwork />}
      <View style={styles.titles}>
        <Text variant="title" role="heading" align="center">
          {isPlusActive ? t('welcome.title') : t('title')}
        </Text>
        <Text tone="muted" align="center">
          {isPlusActive ? t('welcome.message') : t('tagline')}
        </Text>
      </View>
      {!billing.isAvailable && (
        <Banner message={t('storeUnavailable')} detail={t('storeUnavailableDetail')} />
      )}
      <PlusFeatures />
      {canPurchase && (
        <Text variant="secondary" tone="muted" align="center">
          {t('renewalTerms')}
        </Text>
      )}
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.lg },
  titles: { gap: spacing.xs },
}));
