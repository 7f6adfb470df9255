export { FavoritesScreen as default } from '@/components/profile/FavoritesScreen';
