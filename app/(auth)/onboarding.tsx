export { OnboardingScreen as default } from '@/components/auth/onboardingScreen';
