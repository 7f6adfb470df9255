// The screens that sign-in, Home and a tracking link do not need. They load as one module, because
// Expo moves whatever two web chunks share, such as zod and the order builder, into the first download.
import '@/lib/register-console-translations';

export { NewOrderScreen } from '@/components/booking/NewOrderScreen';
export { ChatScreen } from '@/components/chat/ChatScreen';
export { CompaniesConsole } from '@/components/companies/CompaniesConsole';
export { ConsoleTabs } from '@/components/dispatch/navigation/ConsoleTabs';
export { PhoneOrderScreen } from '@/components/dispatch/phone-order/PhoneOrderScreen';
export { QueueScreen } from '@/components/dispatch/queue/QueueScreen';
export { DriverHomeScreen } from '@/components/driver/DriverHomeScreen';
export { DriverProfileScreen } from '@/components/driver/DriverProfileScreen';
export { DriverTripScreen } from '@/components/driver/DriverTripScreen';
export { AppFeedbackScreen } from '@/components/feedback/AppFeedbackScreen';
export { FeedbackConsole } from '@/components/feedback/FeedbackConsole';
export { TripFeedbackScreen } from '@/components/feedback/TripFeedbackScreen';
export { FleetScreen } from '@/components/fleet/FleetScreen';
export { TariffsScreen } from '@/components/fleet/TariffsScreen';
export { NoticesScreen } from '@/components/notices/NoticesScreen';
export { PaymentMethodsScreen } from '@/components/payments/PaymentMethodsScreen';
export { DeletionConfirmStep } from '@/components/profile/DeletionConfirmStep';
export { DeletionReviewStep } from '@/components/profile/DeletionReviewStep';
export { FavoritesScreen } from '@/components/profile/FavoritesScreen';
export { ProfileScreen } from '@/components/profile/ProfileScreen';
export { RoutesConsole } from '@/components/regular-routes/console/RoutesConsole';
export { NewRouteScreen } from '@/components/regular-routes/NewRouteScreen';
export { RouteScreen } from '@/components/regular-routes/RouteScreen';
export { RoutesScreen } from '@/components/regular-routes/RoutesScreen';
export { NewRentalScreen } from '@/components/rentals/NewRentalScreen';
export { RentalsConsole } from '@/components/rentals/RentalsConsole';
export { RentalsScreen } from '@/components/rentals/RentalsScreen';
export { OrderScreen } from '@/components/tracking/OrderScreen';
export { TripsScreen } from '@/components/trips/TripsScreen';
