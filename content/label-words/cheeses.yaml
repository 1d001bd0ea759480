mature Cheddar cheese:
  also: [sharp Cheddar cheese, Cheddar cheese powder, medium fat hard cheese, full fat hard cheese]
  like: Cheddar
  portion: 20 g, in a serving
mild Cheddar cheese:
  like: mild Cheddar
  portion: 20 g, in a serving
Red Leicester cheese:
  like: Red Leicester
  portion: 20 g, in a serving
Emmental cheese:
  like: Emmental
  portion: 20 g, in a serving
Asiago cheese:
  like: Asiago
  portion: 20 g, in a serving
Monterey Jack cheese:
  like: Monterey Jack
  portion: 20 g, in a serving
Parmigiano Reggiano cheese:
  like: Parmesan
  portion: 20 g, in a serving
Grana Padano cheese:
  like: Grana Padano
  portion: 20 g, in a serving
pecorino cheese:
  also: [Romano, pecorino Romano cheese]
  like: pecorino
  portion: 20 g, in a serving
Stilton cheese:
  like: Stilton
  portion: 20 g, in a serving
Gorgonzola cheese:
  like: Gorgonzola
  portion: 20 g, in a serving
halloumi cheese:
  like: halloumi
  portion: 20 g, in a serving
paneer cheese:
  like: paneer
  portion: 20 g, in a serving
Fontina cheese:
  like: Fontina
  portion: 20 g, in a serving
