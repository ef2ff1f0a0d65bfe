import { useTranslation } from 'react-i18next';
import { LinkPanel } from '../../components/common/LinkPanel';
import { QueryPlaceholder } from '../../components/common/QueryPlaceholder';
import { SavedDataNote } from '../../components/common/SavedDataNote';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ActionGrid } from '../../components/vehicle/ActionGrid';
import { DiagnosisPanel } from '../../components/vehicle/DiagnosisPanel';
import { KeyfobSection } from '../../components/vehicle/KeyfobSection';
import { NumberPlate } from '../../components/vehicle/NumberPlate';
import { OpenIssuesSection } from '../../components/vehicle/OpenIssuesSection';
import { RiderHeading } from '../../components/vehicle/RiderHeading';
import { SlotGauges } from '../../components/vehicle/SlotGauges';
import { VehicleFacts } from '../../components/vehicle/VehicleFacts';
import { Balance } from '../../components/wallet/Balance';
import { useHistoryAction } from '../../hooks/useHistoryAction';
import { useLiveVehicle } from '../../hooks/useLiveVehicle';
import { useLocationFix } from '../../hooks/useLocationFix';

export function VehicleDetail({ navigation, route }) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const query = useLiveVehicle(vehicleId);
  const vehicle = query.data;
  const historyAction = useHistoryAction(
    'vehicle',
    vehicleId,
    vehicle?.registration,
  );
  useLocationFix();

  if (!vehicle) {
    return (
      <ScreenLayout title={t('vehicle.title')}>
        <QueryPlaceholder query={query} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={<NumberPlate registration={vehicle.registration} />}
      titleAction={historyAction}
      hero={<RiderHeading vehicle={vehicle} />}
      onRefresh={query.refetch}
    >
      <SavedDataNote query={query} />
      <DiagnosisPanel vehicle={vehicle} />
      <SlotGauges vehicle={vehicle} />
      {vehicle.rider ? (
        <LinkPanel
          icon="wallet"
          onPress={() => navigation.navigate('WalletStatement', { vehicleId })}
        >
          <Balance wallet={vehicle.wallet} variant="headlineSmall" />
        </LinkPanel>
      ) : null}
      <ActionGrid vehicle={vehicle} />
      <OpenIssuesSection vehicle={vehicle} />
      {vehicle.rider ? <KeyfobSection vehicle={vehicle} /> : null}
      <VehicleFacts vehicle={vehicle} />
    </ScreenLayout>
  );
}
