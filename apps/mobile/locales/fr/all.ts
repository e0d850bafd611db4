import { boarding } from './boarding';
import { counter } from './counter';
import { booking } from './booking';
import { carrier } from './carrier';
import { checkout } from './checkout';
import { common } from './common';
import { company } from './company';
import { fleet } from './fleet';
import { home } from './home';
import { journey } from './journey';
import { onboarding } from './onboarding';
import { problems } from './problems';
import { profile } from './profile';
import { rental } from './rental';
import { search } from './search';
import { support } from './support';
import { ticket } from './ticket';
import { tracking } from './tracking';
import { drive } from './drive';
import { map } from './map';
import { alerts } from './alerts';
import { salesErrorTexts } from './errors/sales';
import { transportErrorTexts } from './errors/transport';
import { commonErrorTexts } from './errors/common';
import { identityErrorTexts } from './errors/identity';
import { rentalErrorTexts } from './errors/rental';
import { supportErrorTexts } from './errors/support';

export const fr = {
  common,
  onboarding,
  home,
  search,
  booking,
  checkout,
  ticket,
  rental,
  fleet,
  journey,
  carrier,
  boarding,
  counter,
  tracking,
  drive,
  map,
  alerts,
  support,
  profile,
  company,
  problems,
  errors: {
    ...commonErrorTexts,
    ...salesErrorTexts,
    ...rentalErrorTexts,
    ...identityErrorTexts,
    ...transportErrorTexts,
    ...supportErrorTexts,
  },
};
