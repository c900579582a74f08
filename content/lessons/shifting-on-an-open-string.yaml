title: Shifting during an open string
durationMin: 7
steps:
  - title: The arm carries the hand
    text: >-
      A shift moves your whole hand to a new position. Without the bow, rest your fingers lightly on
      the A string and glide from first position to the heel and back, as if dusting the string.
    illustration: neckHeel
    selfCheck:
      - My thumb travels with my fingers and never grips.
      - My hand arrives in the same rounded shape that it left in.
  - title: Travel while A sounds
    text: >-
      An open string needs no fingers, so it gives you free time. Leave first position as soon as
      the A begins, and have your first finger waiting over E before its beat.
    teaches: [shift]
    example:
      abc: '"_A:1"!2!C !1!B, !0!A,2 | "_A:4"!1!E4 |'
      show: [staff, fingerboard]
      focus: 4
  - title: The way home
    text: >-
      Going back is harder, because there is no heel to stop you. Hear the note in your head, let
      the arm swing back, then play. If you miss, repeat the whole journey instead of sliding the
      finger into tune.
    example:
      abc: '"_A:4"!2!F !1!E !0!A,2 | "_A:1"!4!D4 |'
      show: [staff, fingerboard]
      focus: 4
exercise:
  score: the-ferry
  text: >-
    Each long open A but the last is a crossing between first and fourth position. Keep the bow calm
    while your left arm travels.
