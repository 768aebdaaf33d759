export { TrashScreen as default } from '@/components/write/trashScreen';
