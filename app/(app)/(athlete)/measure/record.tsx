export { RecordScreen as default } from '@/components/capture/RecordScreen';
