export { EditProfileScreen as default } from '@/components/settings/editProfileScreen';
