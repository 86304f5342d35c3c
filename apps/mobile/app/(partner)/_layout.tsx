export { PartnerLayout as default } from '@/features/shell/StaffLayouts';
