title: The halfway harmonic
durationMin: 7
steps:
  - title: Touch the middle
    text: >-
      The middle of the A string is a whole step past your high G. Move just beyond the heel, into
      fifth position, lay your third finger there without pressing, and draw a quick bow. The clear,
      fluty note is a harmonic, an octave above the open string. A small circle marks it.
    teaches: [harmonic:12, note:A4, position:5th]
    example:
      abc: 'A,2 !open!!3!"_A:5"A2 |'
      show: [staff, fingerboard]
      focus: 2
  - title: Get there comfortably
    text: >-
      Raise your elbow before you set off, so that your forearm clears the cello’s shoulder, and let
      your thumb come out from behind the neck. If you hear only a hiss, glide slowly along until
      the note rings.
    example:
      abc: 'D,2 !open!!3!"_D:5"D2 |'
    selfCheck:
      - Only one finger touches the string, and the string does not touch the fingerboard.
      - My bow is a little nearer the bridge than usual.
  - title: Straight across
    text: >-
      All four strings are the same length, so their halfway points lie side by side. Each sounds
      the name of its own string, an octave higher.
    example:
      abc: '!open!!3!"_C:5"C, !open!!3!"_G:5"G, !open!!3!"_D:5"D !open!!3!"_A:5"A |'
      show: [staff, fingerboard]
      focus: 2
  - title: What does it prove?
    text: Your harmonic rings perfectly in tune. Is your finger in exactly the right place?
    question:
      choices: ['Yes, exactly', 'It is close, but may not be exact']
      answer: It is close, but may not be exact
      hint: Slide a few millimetres while it rings. Does the pitch follow your finger?
      explanation: >-
        A harmonic forgives a small miss. It shows you the neighbourhood, and a pressed note needs
        more care.
exercise:
  score: distant-horns
  text: >-
    Move your hand up during the first open string and keep it there, lifting the finger for each
    open note. Harmonics like a generous, flowing bow.
