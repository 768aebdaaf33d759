export { DownloadsScreen as default } from '@/components/downloads/downloadsScreen';
