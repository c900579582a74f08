title: Settling after a shift
durationMin: 8
steps:
  - title: Slow down to land
    text: >-
      A hurried shift overshoots, and the note wobbles while you pull it back. Move like a lift
      arriving at its floor: ease off before you get there, stop once, and stay.
    example:
      abc: '"_A:1"!1!B,4 | "_A:4"!1!E4 |'
      key: G
      show: [staff, fingerboard]
      focus: 2
  - title: The bow moves too
    text: >-
      In a higher position the sounding string is shorter, so its best contact point is nearer the
      bridge. Let the bow edge that way as you shift up, and back again as you come down.
    bow: { string: A, direction: both, contactPoint: bridge, speed: slow }
  - title: A plain note first
    text: >-
      You may have seen cellists rock the hand to warm a long note. That is vibrato, and you do not
      need it here. If you already use it, Endpin judges the centre of the wave. Hold these two
      notes quite still first.
    example:
      abc: '"_A:4"!4!G4 | "_A:3"!1!D4 |'
      key: G
    selfCheck:
      - My thumb and elbow arrive with the finger, so nothing moves afterwards.
exercise:
  score: small-nocturne
  text: >-
    The line rises to fourth position, pauses in third and comes home to first. Give each arrival a
    full, quiet bow.
