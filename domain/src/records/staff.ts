import { z } from 'zod';

export const roles = ['inspector', 'supervisor', 'manager'] as const;

/** The author of changes made from the command line, such as an import. */
export const SYSTEM_USER_ID = 'system';

/** A colleague as every device sees them: no e-mail address. */
export const staffMemberSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  role: z.enum(roles).catch('inspector'),
  active: z.boolean(),
  zoneIds: z.array(z.string()),
});

export const userSchema = staffMemberSchema.extend({ email: z.string() });

export type Role = (typeof roles)[number];
export type StaffMember = z.infer<typeof staffMemberSchema>;
export type User = z.infer<typeof userSchema>;
