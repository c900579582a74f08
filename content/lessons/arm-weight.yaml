title: Weight, loud and soft
durationMin: 7
steps:
  - title: Lean instead of pressing
    text: >-
      Set the bow on the G string near the frog and let your shoulder drop, as if resting your arm
      on a table. Nudge the string from side to side without making a sound. That grip comes from
      weight alone. Now draw the bow.
    bow: { string: G, direction: down, section: lowerHalf, speed: slow }
  - title: The tip needs more
    text: >-
      The sound fades as your hand travels away from the string. To keep it level, turn your forearm
      slightly inward as you near the tip, so that more weight passes through your index finger.
      Ease off on the way back.
    bow: { string: G, direction: both, section: upperHalf }
    selfCheck:
      - My right shoulder stays low at the tip.
      - My thumb is still bent, and is not pushing up.
  - title: A call and its echo
    text: >-
      Play this once with plenty of weight and long strokes. Then play it again with a light arm and
      half as much bow. On any one spot of the string, weight and speed rise and fall together.
    example:
      abc: 'G,,2 D, D, | G,,3 z |'
  - title: Mend the sound
    text: You lean in for a loud note and the string crunches. What is the best cure?
    question:
      choices: [Grip the bow harder, Move the bow faster, Slow the bow down]
      answer: Move the bow faster
      hint: A crunch means that there is more weight than the bow’s speed can carry.
      explanation: More speed, or a little less weight, lets the string swing freely again.
exercise:
  score: echoes
  text: >-
    Each two-bar call comes twice: first strong, then as a quiet echo. Finish with a full sound. The
    score counts pitch and timing only, so the contrast is for your own ear to judge.
