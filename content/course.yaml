# The units of the course, in order. Each lesson id names a file in content/lessons.
- id: open-strings
  title: Open strings
  description: Sit, tune, hold the bow and read your first notes.
  tier: free
  showsBowSigns: false
  lessons:
    - first-notes
    - tuning-safely
    - holding-the-bow
    - open-strings-on-the-staff
    - long-notes
    - three-in-a-bar
- id: bowing
  title: Bow direction & contact point
  description: Shape the sound with the bow’s speed, weight and place on the string.
  tier: free
  lessons:
    - down-bow-and-up-bow
    - bow-speed
    - arm-weight
    - contact-point
    - string-crossings
    - slurs
- id: first-position
  title: First position
  description: Add the fingers one by one, up to a two-octave scale.
  tier: free
  lessons:
    - first-finger
    - third-finger
    - fourth-finger
    - d-major-scale
    - second-finger
    - c-major-two-octaves
- id: bass-clef-reading
  title: Bass-clef reading
  description: Read notes, keys and rhythms at sight, and extend for sharps and flats.
  tier: pro
  lessons:
    - lines-and-spaces
    - ledger-lines
    - keys-and-accidentals
    - dotted-rhythms
    - backward-extension
    - forward-extension
- id: fingerboard-landmarks
  title: Fingerboard landmarks
  description: Find your way by octaves, the heel of the neck and harmonics.
  tier: pro
  lessons:
    - fourth-finger-octaves
    - first-finger-octaves
    - heel-of-the-neck
    - fourth-position-unisons
    - halfway-harmonic
    - harmonic-at-the-heel
- id: shifts
  title: Shifts
  description: Travel between the first four positions, and choose among them.
  tier: pro
  lessons:
    - shifting-on-an-open-string
    - same-finger-shifts
    - changing-fingers
    - third-position
    - second-position
    - choosing-a-position
- id: sustained-intonation
  title: Sustained intonation
  description: Keep a long note in tune from its start to its end.
  tier: pro
  usesSustainedRule: true
  lessons:
    - a-steady-note
    - listening-for-the-ring
    - correcting-a-note
    - long-low-notes
    - ties
    - settling-after-a-shift
- id: tenor-clef
  title: Tenor clef
  description: Read the cello’s second clef, starting from notes that you know.
  tier: pro
  lessons:
    - meeting-tenor-clef
    - d-string-in-tenor-clef
    - high-notes-in-tenor-clef
    - tenor-key-signatures
    - reading-by-shape
    - changing-clefs
