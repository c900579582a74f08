title: Changing finger in a shift
durationMin: 8
steps:
  - title: From 4 up to 1
    text: >-
      To carry a scale past D, your first finger must take over on E. It is already on the string,
      on B, so this is the slide you know. Lift the other fingers as you set off.
    example:
      abc: '"_A:1"!2!C !4!D "_A:4"!1!E2 |'
      key: G
      show: [staff, fingerboard]
      focus: 3
  - title: A guide note
    text: >-
      Coming down from E to D, do not aim with the little finger. Slide the first finger back to B,
      then drop the fourth. B is your guide note. Play it aloud at first, as written here.
    example:
      abc: '"_A:4"!1!E "_A:1"!1!B, !4!D2 |'
      key: G
      show: [staff, fingerboard]
      focus: 2
  - title: Hide the guide
    text: >-
      Make the B shorter each time, until the fourth finger falls just as the first arrives. The
      guide note disappears from the sound, but your arm still travels to it.
    example:
      abc: '"_A:4"!3!F !1!E "_A:1"!4!D2 |'
      key: G
    selfCheck:
      - My first finger stays in touch with the string all the way.
      - When I lift the other fingers afterwards, B is in tune.
exercise:
  score: over-the-rooftops
  text: >-
    This G major tune changes position wherever D and E meet, and once from D to G. Listen for a
    scale so even that nobody could tell where the shifts are.
