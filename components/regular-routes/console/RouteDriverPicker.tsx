import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/core/Avatar';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { QueryState } from '@/components/core/QueryState';
import { SearchField } from '@/components/dispatch/SearchField';
import type { RouteDriverCandidate, RouteRequest } from '@/domain/contracts/regular-routes';
import { matchesDriver, parseSearchTerms } from '@/domain/search-terms';
import { useRouteDriverCandidates } from '@/hooks/regular-routes';
import { joinDetails } from '@/lib/text';

const MAX_VISIBLE_DRIVERS = 6;

interface RouteDriverPickerProps {
  route: RouteRequest;
  value: string | null;
  onChange: (driverId: string | null) => void;
}

function isFullMatch(driver: RouteDriverCandidate): boolean {
  return driver.isClassMatch && driver.unmetWishCodes.length === 0 && driver.conflict === null;
}

function describeCandidate(t: TFunction, driver: RouteDriverCandidate): string {
  const { conflict } = driver;
  const wishes = driver.unmetWishCodes.map((code) => t(`catalog.wish.${code}`).toLowerCase()).join(', ');
  return joinDetails([
    driver.isPreferred && t('routes.console.preferred'),
    isFullMatch(driver) && t('routes.console.fits'),
    conflict && t(`routes.console.conflicts.${conflict.kind}`, { number: conflict.number }),
    !driver.isClassMatch && t('dispatch.lacks.class', { name: t(`catalog.class.${driver.class}`) }),
    wishes && t('routes.console.lacks', { wishes }),
    driver.car,
  ]);
}

export function RouteDriverPicker({ route, value, onChange }: RouteDriverPickerProps) {
  const { t } = useTranslation();
  const candidatesQuery = useRouteDriverCandidates(route.id);
  const [searchText, setSearchText] = useState('');
  const terms = parseSearchTerms(searchText);
  const drivers = (candidatesQuery.data ?? [])
    .filter((driver) => !terms || matchesDriver(terms, driver))
    .filter((driver, index) => index < MAX_VISIBLE_DRIVERS || driver.id === value);

  return (
    <>
      <SearchField
        label={t('routes.console.driver')}
        placeholder={t('routes.console.searchDrivers')}
        onSearch={setSearchText}
      />
      <QueryState query={candidatesQuery}>
        {() => (
          <ListGroup>
            {!route.permanentDriver && (
              <ListRow
                title={t('routes.console.driverPerRide')}
                selected={value === null}
                onPress={() => onChange(null)}
              />
            )}
            {drivers.length === 0 && <ListRow icon="search" title={t('routes.console.noDrivers')} />}
            {drivers.map((driver) => (
              <ListRow
                key={driver.id}
                leading={
                  <Avatar name={driver.name} size={36} tone={isFullMatch(driver) ? 'success' : 'warning'} />
                }
                title={driver.name}
                subtitle={describeCandidate(t, driver)}
                selected={driver.id === value}
                onPress={() => onChange(driver.id)}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </>
  );
}
