import type { Vehicle } from '@intercity/core/contract/rental/vehicles';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import Mountain from 'lucide-react-native/icons/mountain';
import Van from 'lucide-react-native/icons/van';
import type { Glyph } from '@/components/Icon';

export const TYPE_ICONS: Record<Vehicle['type'], Glyph> = { car: Car, '4x4': Mountain, van: Van, bus: Bus };
