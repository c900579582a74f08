title: Sit, pluck and count
durationMin: 10
steps:
  - title: Meet your cello
    text: >-
      Four strings run from the pegs, over the fingerboard and bridge, to the tailpiece. From
      thickest to thinnest they are C, G, D and A. A string with no finger on it is an open string.
      Leave the bow in its case today.
    illustration: celloParts
  - title: Set the endpin
    text: >-
      Sit down and lay the cello across your lap, holding its neck. Loosen the screw, draw out about
      a forearm’s length of endpin, and tighten the screw firmly. On a hard floor, stand the tip in
      a rubber stop so that it cannot slide.
    illustration: endpin
  - title: Let the cello come to you
    text: >-
      Sit tall on the front half of a firm chair, feet flat and apart. Stand the endpin in front of
      you and lean the cello back onto your breastbone, between your knees. Adjust the endpin until
      these are true.
    illustration: posture
    selfCheck:
      - The neck passes just above my left shoulder without resting on it.
      - The lowest peg is close behind my left ear.
      - The cello stays put when I let go with both hands.
  - title: Pluck D and A
    text: >-
      A is the thin string on your left, and D is next to it. Rest your right thumb on the side of
      the fingerboard, near its end, and pull a string sideways with the pad of your index finger.
      Touch it to silence it before you pluck the other. The diagram lies with its nut on the left.
    teaches: [note:D3, note:A3]
    example:
      abc: 'D, z A, z |'
      show: [fingerboard]
      focus: 1
  - title: Read and count
    text: >-
      Music is written on five lines, the staff. D sits on the middle line and A on the top one. The
      0 above means an open string. Each black note is a quarter note, or crotchet, and lasts one
      beat. The zigzag is a rest, one silent beat. Upright lines group the beats into bars of four.
    teaches: [clef:bass, meter:4/4, beats:1, rest:1]
    example:
      abc: 'D, D, D, z | A, A, A, z |'
  - title: Check the two strings
    text: >-
      Open the tuner and pluck D, then A. If one is a little off, turn its fine tuner, the small
      screw on the tailpiece: clockwise for higher. If the tuner asks for a peg, go gently and
      follow its picture. The next lesson covers pegs in full.
    illustration: tailpiece
    hasTunerLink: true
exercise:
  score: first-steps
  text: >-
    You will hear four clicks, then pluck one note on each click. In every rest, touch the string to
    silence it. A note turns green when it is in tune and on time, and amber when it is off. Grey
    means that Endpin could not hear it clearly, and never counts against you.
