import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Banner } from '../../components/Banner';
import { FailureBanner } from '../../components/FailureBanner';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import type { StackScreenProps } from '../../navigation/routes';
import {
  useDownloadTableCardMutation,
  useGetMenuPublicationQuery,
} from '../../store/menuApi';
import { useGetRestaurantQuery } from '../../store/recordsApi';
import { useAsyncAction } from '../../store/useAsyncAction';
import { QrCodeCard } from './QrCodeCard';
import { TableCardNameNotice } from './TableCardNameNotice';
import { UnpublishButton } from './UnpublishButton';
import { UnsyncedMenuNotice } from './UnsyncedMenuNotice';

export function MenuQrCodeScreen({
  navigation,
}: StackScreenProps<'MenuQrCode'>): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const restaurantQuery = useGetRestaurantQuery();
  const menuUrl = restaurantQuery.data?.menuUrl;
  const { data: publication } = useGetMenuPublicationQuery();
  const [downloadTableCard] = useDownloadTableCardMutation();
  const shareLink = useAsyncAction((url: string) => sharing.shareText(url));
  const openTableCard = useAsyncAction(async () => {
    const path = await downloadTableCard().unwrap();
    if (navigation.isFocused()) {
      navigation.navigate('PdfPreview', {
        path,
        title: t('menu.qrCode.tableCards'),
      });
    }
  });

  return (
    <Screen
      title={t('menu.qrCode.title')}
      footer={
        menuUrl !== undefined && (
          <>
            <FailureBanner
              failure={openTableCard.failure ?? shareLink.failure}
            />
            <ButtonRow>
              <Button
                label={t('menu.qrCode.shareLink')}
                variant="secondary"
                onPress={() => shareLink.run(menuUrl)}
              />
              <Button
                label={t('menu.qrCode.print')}
                icon="print-outline"
                isLoading={openTableCard.isPending}
                onPress={openTableCard.run}
              />
            </ButtonRow>
          </>
        )
      }
    >
      <UnsyncedMenuNotice />
      {publication?.menuPublished === false &&
        publication.syncState === 'synced' && (
          <Banner
            tone="warning"
            title={t('menu.publication.unpublished')}
            message={t('menu.publication.unpublishedDetail')}
          />
        )}
      {restaurantQuery.data && (
        <TableCardNameNotice restaurantName={restaurantQuery.data.name} />
      )}
      <QueryContent query={restaurantQuery}>
        {restaurant => restaurant && <QrCodeCard restaurant={restaurant} />}
      </QueryContent>
      <Text variant="detail" color="textSecondary" align="center">
        {t('menu.qrCode.help')}
      </Text>
      {publication?.menuPublished && (
        <UnpublishButton onUnpublished={navigation.goBack} />
      )}
    </Screen>
  );
}
