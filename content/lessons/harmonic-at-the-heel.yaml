title: The harmonic at the heel
durationMin: 7
steps:
  - title: A third of the way along
    text: >-
      In fourth position your first finger stands a third of the way along the string, and there is
      a harmonic here too. Press A on the D string, then ease off until you are only touching. The
      note leaps up an octave.
    teaches: [harmonic:7]
    example:
      abc: '"_D:4"!1!A,2 !open!!1!"_D:4"A2 |'
      key: G
      show: [staff, fingerboard]
      focus: 2
  - title: Three bells
    text: >-
      Touched here, the C string sounds G, the G string sounds D and the D string sounds A. Endpin
      writes a harmonic at the pitch you hear, and the fingerboard shows where to touch.
    example:
      abc: '!open!!1!"_C:4"G, !open!!1!"_G:4"D !open!!1!"_D:4"A2 |'
      key: G
      show: [staff, fingerboard]
      focus: 2
  - title: How cellists check their tuning
    text: >-
      The halfway harmonic on the A string and this new harmonic on the D string are the same note.
      Play one after the other. The same test works for every pair of neighbouring strings.
    example:
      abc: '!open!!3!"_A:5"A2 z2 | !open!!1!"_D:4"A2 z2 |'
      key: G
      show: [staff, fingerboard]
      focus: 1
  - title: What needs to change?
    text: Your A string is in tune, but in that test the harmonic on the D string sounds lower.
    question:
      choices: [Move the finger higher, Raise the D string, Lower the A string]
      answer: Raise the D string
      hint: A harmonic takes its pitch from the whole string. Your finger cannot bend it.
      explanation: The D string is flat. A small clockwise turn of its fine tuner should do it.
exercise:
  score: glass-bells
  text: >-
    Keep your thumb at the heel. Your first finger has two jobs on one spot: a feather’s touch for
    the notes with circles, and full weight for those without.
