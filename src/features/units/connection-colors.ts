import { colors } from '@/theme';

/** The color of the dot beside a unit's connection status. */
export const CONNECTION_COLORS = { live: colors.success, reconnecting: colors.warning, offline: colors.error };
