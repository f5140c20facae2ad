import type { StaffUser } from '@/domain/documents';

export function getMemberName(member: StaffUser): string {
  return member.name || member.email;
}
