export { OwnWorksScreen as default } from '@/components/write/ownWorksScreen';
