import Bus from 'lucide-react-native/icons/bus';
import House from 'lucide-react-native/icons/house';
import Luggage from 'lucide-react-native/icons/luggage';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Usb from 'lucide-react-native/icons/usb';
import Van from 'lucide-react-native/icons/van';

export const VEHICLE_GLYPHS = { coach: Bus, minibus: Van };
export const FEATURE_GLYPHS = { air_conditioning: Snowflake, usb: Usb, luggage: Luggage, pickup: House };
