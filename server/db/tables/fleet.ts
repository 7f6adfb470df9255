import type { Generated, GeneratedAlways } from 'kysely';
import type { DriverEquipment } from '@/domain/contracts/fleet';
import type { WishSurcharges } from '@/domain/contracts/tariffs';
import type { ServiceClass } from '@/domain/enums';
import type { Json } from './columns';

export interface FleetTables {
  drivers: {
    id: string;
    class: ServiceClass;
    car: string;
    plate: string;
    childSeats: Json<DriverEquipment['childSeats']>;
    acceptsPets: Generated<boolean>;
    hasElderlyTraining: Generated<boolean>;
    isOnShift: Generated<boolean>;
    ratingSum: Generated<number>;
    ratingCount: Generated<number>;
    rating: GeneratedAlways<number | null>;
  };
  nannies: {
    id: Generated<string>;
    name: string;
    phone: string;
    isBlocked: Generated<boolean>;
  };
  tariffs: {
    class: ServiceClass;
    base: number;
    perKm: number;
    perMin: number;
    minFare: number;
    wishSurcharges: Json<WishSurcharges>;
    freeWaitingMinutes: number;
  };
}
