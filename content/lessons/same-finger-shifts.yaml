title: Sliding on one finger
durationMin: 8
steps:
  - title: Release, glide, settle
    text: >-
      Play B with your first finger. Lighten it until the string rises from the wood, glide to the
      heel, and sink in again on E. Let yourself hear the slide for now, because it tells your arm
      how far it has come.
    example:
      abc: '"_A:1"!1!B,2 "_A:4"!1!E2 | "_A:1"!1!B,4 |'
      key: G
      show: [staff, fingerboard]
      focus: 2
  - title: The fourth finger’s turn
    text: >-
      The same move of the arm takes your fourth finger from D to G. Let the hand close a little on
      the way, since the notes lie nearer together up there. An unchanged hand lands sharp.
    example:
      abc: '"_A:1"!4!D2 "_A:4"!4!G2 | "_A:1"!4!D4 |'
      key: G
      show: [staff, fingerboard]
      focus: 2
  - title: When to leave
    text: >-
      A shift takes time, and the new note must begin on its beat. When should your hand set off?
    question:
      choices: [Just before the beat, On the beat, Just after the beat]
      answer: Just before the beat
      hint: If you leave on the click, where are you when it sounds?
      explanation: >-
        Borrow the time from the end of the old note. An early, unhurried shift beats a late, quick
        one.
exercise:
  score: the-swing
  text: >-
    There are four shifts, and in each the finger that you are already using does the travelling.
    Lighten the bow a little as you slide.
