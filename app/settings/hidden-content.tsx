export { HiddenContentScreen as default } from '@/components/hiddenContent/hiddenContentScreen';
