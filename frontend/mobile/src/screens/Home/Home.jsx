import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { RecentVehicles } from '../../components/home/RecentVehicles';
import { SearchBar } from '../../components/home/SearchBar';
import { SearchResults } from '../../components/home/SearchResults';
import { StaffHeading } from '../../components/home/StaffHeading';
import { UnfinishedReports } from '../../components/home/UnfinishedReports';
import { WorkTiles } from '../../components/home/WorkTiles';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useScanner } from '../../hooks/useScanner';
import { useVehicleSearch } from '../../hooks/useVehicleSearch';

export function Home({ navigation }) {
  const { t } = useTranslation();
  const search = useVehicleSearch({
    onVehicle: ({ id }) =>
      navigation.navigate('VehicleDetail', { vehicleId: id }),
    onBattery: ({ serial }) => navigation.navigate('BatteryDetail', { serial }),
  });
  const openScanner = useScanner('any', search.submitQuery);

  const hero = (
    <>
      <StaffHeading />
      <SearchBar
        value={search.text}
        onChangeText={search.changeText}
        onSubmit={search.submitQuery}
      />
    </>
  );

  return (
    <ScreenLayout
      hero={hero}
      footer={
        <ActionButton
          icon="qrcode-scan"
          label={t('common.scan')}
          onPress={openScanner}
        />
      }
    >
      {search.isIdle ? (
        <>
          <UnfinishedReports />
          <WorkTiles />
          <RecentVehicles onSelect={search.selectVehicle} />
        </>
      ) : (
        <SearchResults search={search} />
      )}
    </ScreenLayout>
  );
}
