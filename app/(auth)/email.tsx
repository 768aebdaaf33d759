export { EmailScreen as default } from '@/components/auth/emailScreen';
