export { ModeratorLayout as default } from '@/features/shell/StaffLayouts';
