import Factory from 'lucide-react-native/icons/factory';
import MapPin from 'lucide-react-native/icons/map-pin';

/** The filters whose options the API lists, in its `responseField`. */
export const REGISTRY_FILTERS = {
  province: { icon: MapPin, responseField: 'provinces' },
  industry: { icon: Factory, responseField: 'industries' },
};
