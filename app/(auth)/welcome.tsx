export { WelcomeScreen as default } from '@/components/auth/welcomeScreen';
