export { QueueScreen as default } from '@/components/dispatch/queue/QueueScreen';
