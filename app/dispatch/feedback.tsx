export { FeedbackConsole as default } from '@/components/feedback/FeedbackConsole';
