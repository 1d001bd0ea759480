onion:
  id: 2001
  also: [brown onion, yellow onion, white onion]
  portion: 75 g, half a large onion
  wiki: Onion
  roles: onion flavour
  is: plant
  family: onion family
  rows: { bls: G480100, fodmap: [onion-brown, onion-white] }
  tips:
    fructans: Fructans dissolve in water but not in oil, so picking onion out of a soup does not help, while onion-infused oil is fine.
