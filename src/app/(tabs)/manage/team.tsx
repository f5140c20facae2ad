export { TeamScreen as default } from '@/features/management/team/team-screen';
