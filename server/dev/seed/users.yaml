# Users with an email address are the test logins. The others are the pen names of the sample works.
- handle: night_reader
  displayName: Night Reader
  email: reader@talewick.test
  description: Adult reader
  bio: One more chapter, then the light goes off.
  readingLanguages: [en, es, ja, ar]
- handle: paper_crane
  displayName: Paper Crane
  email: teen@talewick.test
  description: 17-year-old reader
  age: 17
- handle: juniper_ink
  displayName: Juniper Ink
  email: author@talewick.test
  description: Author
  bio: Small towns, slow courtships, and the occasional crime.
- handle: marsh_light
  displayName: Marsh Light
  email: pro@talewick.test
  description: Pro author
  isPro: true
  bio: "Coastal fantasy, slowly.\nA new chapter every week."
- handle: lamp_keeper
  displayName: Lamp Keeper
  email: moderator@talewick.test
  description: Moderator
  isModerator: true
- { handle: low_orbit, displayName: Low Orbit, bio: Science fiction about machines with good manners. }
- { handle: fernhollow, displayName: Fernhollow, bio: Something is always buried in the garden. }
- { handle: tallow_and_thread, displayName: Tallow & Thread, bio: History as it looked from the workbench. }
- { handle: low_tide_press, displayName: Low Tide Press, bio: Stories for adults about starting over. }
- { handle: pickle_and_quill, displayName: Pickle & Quill, bio: "Complaints, minutes and other comic forms." }
- { handle: kite_season, displayName: Kite Season, bio: "Being seventeen, from a safe distance." }
- { handle: moth_hour, displayName: Moth Hour, bio: Haunted housing. Read with a lamp on. }
- { handle: wren_and_rye, displayName: Wren & Rye, bio: Nothing here takes longer than a cup of tea. }
- { handle: luna_de_papel, displayName: Luna de Papel, bio: Cuentos de familia con un poco de magia. }
- { handle: encre_de_brume, displayName: Encre de Brume, bio: Des îles et des hôtels hors saison. }
- { handle: nordlicht, displayName: Nordlicht, bio: Kurze Krimis aus großer Höhe. }
- { handle: mare_alta, displayName: Maré Alta, bio: Histórias de rio e de estrada. }
- { handle: yoru_no_hon, displayName: 夜の本棚, bio: 眠る前に読める、短い物語を書いています。 }
- { handle: qamar_alhikaya, displayName: قمر الحكاية, bio: حكايات قصيرة عن الأشياء التي لا نقولها. }
